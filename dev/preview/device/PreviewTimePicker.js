import { Modal } from 'react-native';

export function PreviewTimePicker({ title, value, onConfirm, onCancel }) {
  return (
    <Modal transparent onRequestClose={onCancel}>
      <form className="time-picker" action={formData => onConfirm(formData.get('time'))}>
        <label>
          {title}
          <input type="time" name="time" defaultValue={value} required />
        </label>
        <button type="button" onClick={onCancel}>
          Cancel
        </button>
        <button type="submit">Done</button>
      </form>
    </Modal>
  );
}
