import { useDeferredValue, useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import {
  Column,
  EmptyState,
  getIndexKey,
  LIST_PROPS,
  SearchField,
  SectionHeader,
} from '../../../components';
import { SPACING } from '../../../theme';
import { useCandidateSections } from '../hooks/useCandidateSections';
import { CandidateRow } from './CandidateRow';

function CandidateSectionHeader({ section, selection }) {
  const { selectedIds, statusByUserId, setSelected } = selection;
  const isSelectable = ({ id }) => !statusByUserId.has(id);
  const hasUnselected = section.data.some(
    candidate => isSelectable(candidate) && !selectedIds.has(candidate.id),
  );
  const actionTitle = hasUnselected ? 'Select all' : 'Deselect all';
  return (
    <SectionHeader
      isMinor
      title={section.key}
      actionTitle={section.data.some(isSelectable) ? actionTitle : undefined}
      actionLabel={`${actionTitle} in ${section.key}`}
      onActionPress={() =>
        setSelected(
          section.data.map(({ id }) => id),
          hasUnselected,
        )
      }
      style={styles.sectionHeader}
    />
  );
}

/** The searchable list of the Invite picker. `notice` and `linkCard` scroll with it. */
export function CandidateList({ candidates, selection, notice, linkCard }) {
  const [searchText, setSearchText] = useState('');
  // The field updates first; the next keystroke can interrupt the rendering of the results.
  const sections = useCandidateSections(candidates, useDeferredValue(searchText));
  const hasCandidates = candidates.length > 0;

  return (
    <SectionList
      {...LIST_PROPS}
      contentContainerStyle={[LIST_PROPS.contentContainerStyle, styles.content]}
      sections={sections}
      keyExtractor={getIndexKey}
      extraData={selection}
      windowSize={5}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={
        <Column gap="md">
          {notice}
          {hasCandidates ? (
            <SearchField label="Search players" value={searchText} onChangeText={setSearchText} />
          ) : null}
          {searchText ? null : linkCard}
        </Column>
      }
      renderSectionHeader={({ section }) => (
        <CandidateSectionHeader section={section} selection={selection} />
      )}
      renderItem={({ item }) => (
        <CandidateRow
          candidate={item}
          status={selection.statusByUserId.get(item.id)}
          isSelected={selection.selectedIds.has(item.id)}
          setSelected={selection.setSelected}
        />
      )}
      ListEmptyComponent={
        hasCandidates ? (
          <EmptyState
            icon="account-search-outline"
            title="No players found"
            message="Check the spelling, or clear the search and send them the invite link."
          />
        ) : (
          <EmptyState
            icon="account-multiple-plus-outline"
            title="Nobody to invite yet"
            message="Share the invite link in your group chat. Whoever accepts it becomes your friend and is invited."
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  sectionHeader: { marginTop: SPACING.lg, marginBottom: SPACING.sm },
});
