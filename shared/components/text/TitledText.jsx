// A short title over a line of explanation.
import Stack from '@/shared/components/layout/Stack';
import AppText from './AppText';
import HelpText from './HelpText';

export default function TitledText({ title, text, variant = 'small', children, ...props }) {
  return (
    <Stack gap={2} {...props}>
      <AppText variant="label">{title}</AppText>
      <HelpText variant={variant}>{text}</HelpText>
      {children}
    </Stack>
  );
}
