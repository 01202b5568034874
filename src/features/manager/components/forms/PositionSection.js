import { complexFormSchema, roundCoordinate } from '@five-side/functions/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button, FieldMessage, Notice } from '../../../../components';
import { useServices } from '../../../../services/ServicesContext';
import { RADII } from '../../../../theme';
import { StaticMap } from '../../../map/components/StaticMap';
import { CoordinateField } from './CoordinateField';
import { FieldPair } from './FieldPair';
import { FormSection } from './FormSection';

const APPROXIMATE_MESSAGE = "Your phone's location can be approximate. Check the marker.";
const REFUSED_MESSAGE =
  'Location is off for Five Side. Allow it in Settings, or paste coordinates.';
const UNAVAILABLE_MESSAGE = "We couldn't find your location. Try again, or paste coordinates.";

const positionSchema = complexFormSchema.pick(['lat', 'lng']);

function PositionPreview({ control }) {
  const [lat, lng, city] = useWatch({ control, name: ['lat', 'lng', 'city'] });
  return positionSchema.isValidSync({ lat, lng }) ? (
    <View style={styles.map}>
      <StaticMap {...positionSchema.cast({ lat, lng })} city={city} height={160} />
    </View>
  ) : null;
}

export function PositionSection({ form: { control, setValue } }) {
  const { location } = useServices();
  const [isLocating, setIsLocating] = useState(false);
  const [locationMessage, setLocationMessage] = useState(null);

  function setPosition(position) {
    for (const name of ['lat', 'lng']) {
      const text = String(roundCoordinate(position[name]));
      setValue(name, text, { shouldDirty: true, shouldValidate: true });
    }
    setLocationMessage(null);
  }

  async function fillCurrentPosition() {
    setIsLocating(true);
    try {
      const position = await location.getCurrentPosition();
      if (position) {
        setPosition(position);
        setLocationMessage(APPROXIMATE_MESSAGE);
      } else {
        setLocationMessage(REFUSED_MESSAGE);
      }
    } catch {
      setLocationMessage(UNAVAILABLE_MESSAGE);
    } finally {
      setIsLocating(false);
    }
  }

  return (
    <FormSection title="Position" icon="map-marker-outline">
      <FieldPair>
        <CoordinateField control={control} name="lat" label="Latitude" onPair={setPosition} />
        <CoordinateField control={control} name="lng" label="Longitude" onPair={setPosition} />
      </FieldPair>
      <FieldMessage hint="Paste both from a maps app into either field: 48.8566, 2.3522" />
      <Button
        title="Use my location"
        icon="crosshairs-gps"
        variant="secondary"
        isLoading={isLocating}
        onPress={fillCurrentPosition}
      />
      {locationMessage ? <Notice message={locationMessage} /> : null}
      <PositionPreview control={control} />
    </FormSection>
  );
}

const styles = StyleSheet.create({ map: { borderRadius: RADII.control, overflow: 'hidden' } });
