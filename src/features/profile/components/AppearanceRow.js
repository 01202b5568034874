import { useState } from 'react';
import { View } from 'react-native';
import { BottomSheet, CheckMark, ListRow } from '../../../components';
import { useSetting } from '../settingsSlice';

const OPTIONS = {
  system: { title: 'Same as my phone', icon: 'cellphone' },
  light: { title: 'Light', icon: 'white-balance-sunny' },
  dark: { title: 'Dark', icon: 'weather-night' },
};

export function AppearanceRow() {
  const [appearance, setAppearance] = useSetting('appearance');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="theme-light-dark"
        title="Appearance"
        subtitle={OPTIONS[appearance].title}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet isVisible={isSheetOpen} title="Appearance" onClose={() => setIsSheetOpen(false)}>
        <View role="radiogroup">
          {Object.entries(OPTIONS).map(([value, option]) => (
            <ListRow
              key={value}
              {...option}
              role="radio"
              aria-checked={value === appearance}
              trailing={<CheckMark isChecked={value === appearance} />}
              onPress={() => setAppearance(value)}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}
