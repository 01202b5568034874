import { object } from 'yup';
import { createTextField } from './fields.js';

const schema = object({ title: createTextField(5).nullable() });

describe('createTextField', () => {
  it('normalises white space before it checks maxLength', () => {
    expect(schema.validateSync({ title: '  ab \n cd  ' })).toEqual({ title: 'ab cd' });
  });

  it('rejects text over maxLength with a message that names it', () => {
    expect(() => schema.validateSync({ title: 'abcdef' })).toThrow('Use 5 characters or fewer.');
  });

  it.each([[7], [true], [['a']], [{ toString: 1 }]])('rejects %j without casting it', title => {
    expect(() => schema.validateSync({ title })).toThrow('Enter some text.');
  });
});
