import { useState } from 'react';
import { View } from 'react-native';
import {
  FieldError,
  Icon,
  IconButton,
  Text,
  Touchable,
  type IconName,
} from '../../../../shared/ui';
import type { Place } from '../../rules/search';
import { placeName } from '../../wording/search-words';
import { useWords } from '../../wording/words';
import { useStyles } from './place-fields.style';
import { PlaceSheet, type PlaceRole } from './place-sheet.component';

type Places = Record<PlaceRole, Place | null>;

const MARKS: Record<PlaceRole, IconName> = {
  from: 'radio-button-on',
  via: 'ellipsis-vertical',
  to: 'location',
};

interface FieldProps {
  role: PlaceRole;
  place: Place | null;
  fault: string | undefined;
  onPress: () => void;
}

function PlaceField({ role, place, fault, onPress }: FieldProps) {
  const styles = useStyles();
  const words = useWords();
  const { t } = words;
  const label = t(`field.${role}`);
  const value = place ? placeName(words, place) : t(`choose.${role}`);
  return (
    <View style={styles.grown}>
      <Touchable
        aria-label={t('labelled', { label, value })}
        onPress={onPress}
        style={styles.field}
      >
        <Icon name={MARKS[role]} size={20} colour="accent" />
        <View style={styles.grown}>
          <Text variant="caption" colour="muted">
            {label}
          </Text>
          <Text
            variant={place ? 'heading' : 'body'}
            colour={place ? 'text' : 'muted'}
          >
            {value}
          </Text>
        </View>
      </Touchable>
      <FieldError message={fault} />
    </View>
  );
}

interface Props {
  places: Places;
  onChange: (changes: Partial<Places>) => void;
  faultOf: (role: PlaceRole) => string | undefined;
}

export function PlaceFields({ places, onChange, faultOf }: Props) {
  const styles = useStyles();
  const { t } = useWords();
  const [choosing, setChoosing] = useState<PlaceRole>();
  const { from, to, via } = places;

  const field = (role: PlaceRole) => (
    <PlaceField
      role={role}
      place={places[role]}
      fault={faultOf(role)}
      onPress={() => setChoosing(role)}
    />
  );

  return (
    <View>
      <View style={[styles.row, styles.divided]}>
        {field('from')}
        <IconButton
          icon="swap-vertical"
          label={t('swap')}
          onPress={() => onChange({ from: to, to: from })}
        />
      </View>
      {via && (
        <View style={[styles.row, styles.divided]}>
          {field('via')}
          <IconButton
            icon="close-circle"
            colour="outline"
            size={20}
            label={t('removeVia')}
            onPress={() => onChange({ via: null })}
          />
        </View>
      )}
      <View style={styles.row}>
        {field('to')}
        {!via && (
          <Touchable
            aria-label={t('addVia')}
            onPress={() => setChoosing('via')}
            style={styles.addVia}
          >
            <Icon name="add" size={16} colour="primary" />
            <Text
              bold
              variant="secondary"
              colour="primary"
              maxFontSizeMultiplier={1.3}
            >
              {t('field.via')}
            </Text>
          </Touchable>
        )}
      </View>
      {choosing && (
        <PlaceSheet
          role={choosing}
          onClose={() => setChoosing(undefined)}
          onPick={place => {
            onChange({ [choosing]: place });
            setChoosing(undefined);
          }}
        />
      )}
    </View>
  );
}
