import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { ListRow, SectionHeader } from '../../../components';
import { useComplex } from '../../complexes/hooks/useComplex';
import { formatMatchTimes } from '../matchText';

export function MatchVenue({ match }) {
  const navigation = useNavigation();
  const { complexId } = match;
  const { data: complex } = useComplex(complexId);
  return (
    <>
      <SectionHeader title="When and where" />
      <View>
        <ListRow icon="calendar" title={formatMatchTimes(match)} subtitle={match.pitchName} />
        <ListRow
          icon="map-marker"
          title={match.complexName}
          subtitle={complex && `${complex.address}, ${complex.city}`}
          hasChevron
          onPress={() => navigation.navigate('ComplexDetail', { complexId })}
        />
      </View>
    </>
  );
}
