// "Mine / Partner's", as a form's `isPartners` field.
import ChoiceField from './ChoiceField';
import FieldFrame from './FieldFrame';

const OWNERS = [
  { value: false, label: 'Mine' },
  { value: true, label: "Partner's" },
];

export default function OwnerField({ form, ...props }) {
  return (
    <FieldFrame label={form.rules.isPartners.label}>
      <ChoiceField segmented form={form} name="isPartners" options={OWNERS} {...props} />
    </FieldFrame>
  );
}
