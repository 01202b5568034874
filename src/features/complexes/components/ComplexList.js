import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import {
  Button,
  EmptyState,
  getIndexKey,
  LIST_PROPS,
  QueryFallback,
  SearchField,
  SkeletonList,
} from '../../../components';
import { useLiveQuery } from '../../../store/useLiveQuery';
import { SPACING } from '../../../theme';
import { getListedComplexesQuery } from '../complexesApi';
import { createComplexIndex, searchComplexIndex } from '../complexSearch';
import { ComplexCard } from './ComplexCard';

function ComplexListFallback({ query, onClearSearch }) {
  if (!query.data) {
    return <QueryFallback query={query} skeleton={<SkeletonList cardHeight={114} />} />;
  }
  if (query.data.length === 0) {
    return (
      <EmptyState
        icon="soccer-field"
        title="No complexes yet"
        message="They'll appear here as soon as one opens for booking."
      />
    );
  }
  return (
    <EmptyState icon="magnify" title="No complexes found" message="Try another name or city.">
      <Button title="Show all complexes" variant="secondary" onPress={onClearSearch} />
    </EmptyState>
  );
}

export function ComplexList({ position }) {
  const navigation = useNavigation();
  const query = useLiveQuery(getListedComplexesQuery());
  const [searchText, setSearchText] = useState('');
  const index = useMemo(
    () => createComplexIndex(query.data ?? [], position),
    [query.data, position],
  );
  const entries = useMemo(() => searchComplexIndex(index, searchText), [index, searchText]);

  const listRef = useRef(null);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [searchText, position]);

  const openComplex = useCallback(
    params => navigation.navigate('ComplexDetail', params),
    [navigation],
  );
  const renderEntry = useCallback(
    ({ item }) => (
      <ComplexCard complex={item.complex} distanceKm={item.distanceKm} onPress={openComplex} />
    ),
    [openComplex],
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label="Search by name or city"
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <FlatList
        {...LIST_PROPS}
        ref={listRef}
        data={entries}
        keyExtractor={getIndexKey}
        renderItem={renderEntry}
        initialNumToRender={6}
        windowSize={3}
        ListEmptyComponent={
          <ComplexListFallback query={query} onClearSearch={() => setSearchText('')} />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
