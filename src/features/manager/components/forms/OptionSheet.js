import { matchesSearchWords, splitSearchWords } from '@five-side/functions/domain';
import { useMemo, useState } from 'react';
import { BottomSheet, CheckMark, Column, ListRow, SearchField, Text } from '../../../../components';

const MAX_VISIBLE_OPTIONS = 20;

function OptionList({ searchLabel, noMatchMessage, getOptions, value, onSelect }) {
  const [searchText, setSearchText] = useState('');
  const options = useMemo(
    () =>
      getOptions()
        .map(option => ({
          ...option,
          words: splitSearchWords(`${option.value} ${option.title} ${option.subtitle ?? ''}`),
        }))
        .sort((first, second) => (second.value === value) - (first.value === value)),
    [getOptions, value],
  );
  const queryWords = splitSearchWords(searchText);
  const matches = options.filter(({ words }) => matchesSearchWords(words, queryWords));
  const hiddenCount = matches.length - MAX_VISIBLE_OPTIONS;

  return (
    <>
      <SearchField label={searchLabel} value={searchText} onChangeText={setSearchText} />
      <Column role="radiogroup">
        {matches.slice(0, MAX_VISIBLE_OPTIONS).map(option => (
          <ListRow
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            title={option.title}
            subtitle={option.subtitle}
            trailing={<CheckMark isChecked={option.value === value} />}
            onPress={() => onSelect(option.value)}
          />
        ))}
      </Column>
      {matches.length === 0 || hiddenCount > 0 ? (
        <Text color="textMuted" align="center">
          {hiddenCount > 0 ? `Search to find ${hiddenCount} more.` : noMatchMessage}
        </Text>
      ) : null}
    </>
  );
}

/** `getOptions()` returns `[{ value, title, subtitle? }]`, most likely first. */
export function OptionSheet({ title, onClose, ...listProps }) {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <OptionList {...listProps} />
    </BottomSheet>
  );
}
