import { parseWholeNumber } from '@five-side/functions/domain';
import { useFormState, useWatch } from 'react-hook-form';
import { FormTextField, Notice } from '../../../../components';
import { describeLoyaltyCost } from '../../describeLoyaltyCost';
import { FieldPair } from './FieldPair';
import { FormSection } from './FormSection';
import { FormSwitchRow } from './FormSwitchRow';

const RULE_FIELDS = ['pointsPerMatch', 'pointsForFreeGame'];

export function LoyaltySection({ form: { control } }) {
  const [isPartner, ...ruleTexts] = useWatch({ control, name: ['isPartner', ...RULE_FIELDS] });
  const { errors } = useFormState({ control, name: RULE_FIELDS });
  const [pointsPerMatch, pointsForFreeGame] = ruleTexts.map(parseWholeNumber);
  return (
    <FormSection title="Loyalty" icon="star-circle-outline">
      <FormSwitchRow
        control={control}
        name="isPartner"
        title="Partner complex"
        subtitle="Players collect points towards free games. Points are kept if you switch this off."
      />
      {isPartner || RULE_FIELDS.some(name => errors[name]) ? (
        <FieldPair>
          <FormTextField
            control={control}
            name="pointsPerMatch"
            label="Points per match"
            inputMode="numeric"
          />
          <FormTextField
            control={control}
            name="pointsForFreeGame"
            label="Free game at"
            inputMode="numeric"
          />
        </FieldPair>
      ) : null}
      {isPartner && pointsPerMatch > 0 && pointsForFreeGame > 0 ? (
        <Notice
          tone="accent"
          icon="gift-outline"
          message={describeLoyaltyCost({ pointsPerMatch, pointsForFreeGame })}
        />
      ) : null}
    </FormSection>
  );
}
