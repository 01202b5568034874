import { StyleSheet } from 'react-native';
import { SPACING } from '../theme';
import { Icon } from './Icon';
import { Input } from './Input';
import { Touchable } from './Touchable';

/** `label` is also the placeholder. */
export function SearchField({ label, value, onChangeText, ...inputProps }) {
  return (
    <Input
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      maxFontSizeMultiplier={1.4}
      enterKeyHint="search"
      leading={<Icon name="magnify" size={22} color="textMuted" />}
      trailing={
        value ? (
          <Touchable label="Clear search" onPress={() => onChangeText('')} style={styles.clear}>
            <Icon name="close-circle" color="textMuted" />
          </Touchable>
        ) : null
      }
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  clear: { alignItems: 'center', justifyContent: 'center', marginRight: -SPACING.md },
});
