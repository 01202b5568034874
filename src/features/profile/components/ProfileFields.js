import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Button,
  Column,
  FieldMessage,
  FormTextField,
  Row,
  useSnackbar,
} from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { SPACING } from '../../../theme';
import { useUserId } from '../../auth/hooks/useUserId';

function getPreviewUrl(photoBase64, savedPhotoUrl) {
  if (photoBase64 === undefined) {
    return savedPhotoUrl;
  }
  return photoBase64 && `data:image/jpeg;base64,${photoBase64}`;
}

export function ProfileFields({ control, savedPhotoUrl, onSubmit }) {
  const { photoPicker } = useServices();
  const showSnackbar = useSnackbar();
  const userId = useUserId();
  const displayName = useWatch({ control, name: 'displayName' });
  const { field, fieldState } = useController({ control, name: 'photoBase64' });
  const photoUrl = getPreviewUrl(field.value, savedPhotoUrl);

  async function pickPhoto() {
    try {
      const photoBase64 = await photoPicker.pickPhoto();
      if (photoBase64 !== null) {
        field.onChange(photoBase64);
      }
    } catch {
      showSnackbar("That photo couldn't be opened. Try another one.");
    }
  }

  return (
    <>
      <Column gap="md" style={styles.photo}>
        <Avatar userId={userId} displayName={displayName.trim()} photoUrl={photoUrl} size={112} />
        <Row gap="sm" canWrap>
          <Button
            title={photoUrl ? 'Change photo' : 'Add a photo'}
            icon="camera-outline"
            variant="secondary"
            isCompact
            onPress={pickPhoto}
          />
          {photoUrl ? (
            <Button
              title="Remove"
              label="Remove photo"
              variant="dangerLink"
              isCompact
              onPress={() => field.onChange(null)}
            />
          ) : null}
        </Row>
        <FieldMessage errorMessage={fieldState.error?.message} />
      </Column>
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        hint="Friends find you by this name."
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => onSubmit()}
      />
    </>
  );
}

const styles = StyleSheet.create({ photo: { alignItems: 'center', paddingVertical: SPACING.lg } });
