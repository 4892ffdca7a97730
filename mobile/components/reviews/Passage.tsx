import { Card, Icon, Inline, Text, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/tokens';

interface PassageProps {
  icon: IconName;
  title: string;
  text?: string | null;
  footnote?: string | null;
  tone?: Tone;
}

/** Somebody's words, under what they are. Without any, nothing is drawn. */
export function Passage({ icon, title, text, footnote, tone = 'brand' }: PassageProps) {
  if (!text?.trim()) return null;
  return (
    <Card>
      <Inline>
        <Icon name={icon} size={18} tone={tone} />
        <Text variant="label" tone={tone} style={{ flex: 1 }}>
          {title}
        </Text>
      </Inline>
      <Text variant="input" selectable>
        {text.trim()}
      </Text>
      {!!footnote && (
        <Text variant="caption" tone="muted">
          {footnote}
        </Text>
      )}
    </Card>
  );
}
