import { getCurrentBusinessDate, hasEnded } from '@five-side/functions/domain';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { Column, LIST_PROPS, OfflineHint, QueryFallback, Screen } from '../../../../components';
import { useNow } from '../../../../hooks/useNow';
import { useDayEntries } from '../../hooks/useDayEntries';
import { useSlotSelection } from '../../hooks/useSlotSelection';
import { BlockSlotsSheet } from './BlockSlotsSheet';
import { BookingSheet } from './BookingSheet';
import { DayEmptyState } from './DayEmptyState';
import { DayEntryRow } from './DayEntryRow';
import { DayHeader } from './DayHeader';
import { DaySkeleton } from './DaySkeleton';
import { DaySummary } from './DaySummary';
import { DayToolbar } from './DayToolbar';
import { getEntryAction } from './getEntryAction';
import { PitchFilter } from './PitchFilter';
import { SelectionBar } from './SelectionBar';

function isUnused({ status }) {
  return status === 'free' || status === 'closed';
}

export function DayView({ complex, pitches }) {
  const now = useNow();
  const today = getCurrentBusinessDate(complex, now);
  const [businessDate, setBusinessDate] = useState(today);
  const [pitchId, setPitchId] = useState(null);
  const [segment, setSegment] = useState('bookings');
  const [openMatchId, setOpenMatchId] = useState(null);
  const [entriesToBlock, setEntriesToBlock] = useState(null);
  const { selectedIds, setSelectedIds, toggleSlot, endSelection } = useSlotSelection();
  const { entries, queries } = useDayEntries({ complex, pitches, businessDate, pitchId });

  const currentEntries = (entries ?? []).filter(
    entry => !(isUnused(entry) && hasEnded(entry, now)),
  );
  const visibleEntries = currentEntries.filter(entry => isUnused(entry) === (segment === 'free'));
  const selectableEntries = visibleEntries.filter(
    entry => !entry.match && getEntryAction(entry, now),
  );
  const openEntry = entries?.find(entry => entry.id === openMatchId);

  function selectDate(date) {
    setBusinessDate(date);
    endSelection();
  }

  function showBlockedSlots() {
    endSelection();
    setSegment('bookings');
  }

  const renderEntry = ({ item: entry }) => (
    <DayEntryRow
      entry={entry}
      action={getEntryAction(entry, now)}
      pitchName={pitches.find(({ id }) => id === entry.pitchId)?.name}
      timezone={complex.timezone}
      currency={complex.currency}
      isSelected={selectedIds?.includes(entry.id)}
      onToggle={toggleSlot}
      onOpenMatch={setOpenMatchId}
      onBlock={setEntriesToBlock}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <DayHeader complex={complex} today={today} date={businessDate} onSelect={selectDate} />
      }
      footer={
        selectedIds && (
          <SelectionBar
            entries={selectableEntries.filter(({ id }) => selectedIds.includes(id))}
            onBlock={setEntriesToBlock}
            onDone={endSelection}
          />
        )
      }
    >
      <FlatList
        {...LIST_PROPS}
        key={`${businessDate}-${segment}`}
        data={visibleEntries}
        renderItem={renderEntry}
        ListHeaderComponent={
          <Column gap="md">
            <DaySummary entries={entries} currency={complex.currency} />
            <PitchFilter pitches={pitches} pitchId={pitchId} onSelect={setPitchId} />
            <DayToolbar
              segment={segment}
              onSegmentChange={setSegment}
              selectableIds={selectableEntries.map(({ id }) => id)}
              selectedIds={selectedIds}
              onSelect={setSelectedIds}
            />
            <OfflineHint action="change bookings and slots" />
          </Column>
        }
        ListEmptyComponent={
          entries ? (
            <DayEmptyState
              complex={complex}
              businessDate={businessDate}
              now={now}
              segment={segment}
              hasSlots={entries.length > 0}
              hasFreeSlots={currentEntries.some(({ status }) => status === 'free')}
              onShowFreeSlots={() => setSegment('free')}
            />
          ) : (
            <QueryFallback queries={queries} skeleton={<DaySkeleton />} />
          )
        }
      />
      {openEntry ? <BookingSheet entry={openEntry} onClose={() => setOpenMatchId(null)} /> : null}
      {entriesToBlock ? (
        <BlockSlotsSheet
          entries={entriesToBlock}
          complex={complex}
          pitches={pitches}
          onBlocked={showBlockedSlots}
          onClose={() => setEntriesToBlock(null)}
        />
      ) : null}
    </Screen>
  );
}
