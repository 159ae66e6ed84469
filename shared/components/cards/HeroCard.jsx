// A tinted card with one large figure, its name above and a line of text below.
import AppText from '@/shared/components/text/AppText';
import Figure from '@/shared/components/text/Figure';
import Card from './Card';

export default function HeroCard({ name, figure, text, testID, children }) {
  return (
    <Card tinted>
      <AppText variant="caption" tone="muted" center>
        {name}
      </AppText>
      <Figure testID={testID} variant="hero" center>
        {figure}
      </Figure>
      <AppText variant="small" tone="muted" center>
        {text}
      </AppText>
      {children}
    </Card>
  );
}
