import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, radius, space } from '@/constants/tokens';
import { useBusiness } from '@/hooks';
import { dotted } from '@/i18n/format';
import type { Receipt } from '@/services/till/receipt';
import { Column, Fact, Inline, Text, type FactProps } from '../ui';
import { referenceCode, spellReference } from './reference-code';
import { useReceiptWords } from './useReceiptWords';

const MODULE_WIDTH = 2;

/** The code by which any branch finds a sale. */
export function ReferenceCode({ reference }: { reference: string }) {
  const { path, width } = referenceCode(reference);
  return (
    <Column gap="xs" style={styles.code}>
      <Svg
        aria-hidden
        width={width * MODULE_WIDTH}
        height={44}
        viewBox={`0 0 ${width} 1`}
        preserveAspectRatio="none"
      >
        <Path d={path} fill={colors.text} />
      </Svg>
      <Text variant="label" selectable numeric style={styles.reference}>
        {spellReference(reference)}
      </Text>
    </Column>
  );
}

function Part({ children }: { children: ReactNode[] }) {
  if (children.length === 0) return null;
  return (
    <Column gap="xs" style={styles.part}>
      {children}
    </Column>
  );
}

const asFact = (fact: FactProps) => <Fact key={fact.label} {...fact} />;

/** A receipt as the screen shows it. */
export function ReceiptPaper({ receipt }: { receipt: Receipt }) {
  const business = useBusiness();
  const words = useReceiptWords(receipt);
  const contact = dotted(business.address, business.phone);
  return (
    <Column gap="sm" style={styles.paper}>
      <Column gap="none">
        <Text variant="row" align="center">
          {business.name}
        </Text>
        {!!contact && (
          <Text variant="caption" tone="muted" align="center">
            {contact}
          </Text>
        )}
      </Column>
      <Part>
        {words.lines.map(({ name, terms, amount }, index) => (
          <Inline key={index} style={styles.line}>
            <Column grow gap="none">
              <Text variant="label">{name}</Text>
              <Text variant="caption" tone="muted" numeric>
                {terms}
              </Text>
            </Column>
            <Text variant="label" numeric>
              {amount}
            </Text>
          </Inline>
        ))}
      </Part>
      <Part>{[...words.totals, ...words.payments].map(asFact)}</Part>
      {words.taxes.length > 0 && (
        <Part>
          {[words.taxColumns, ...words.taxes].map((cells, row) => (
            <Inline key={row}>
              {cells.map((cell, column) => (
                <Text
                  key={column}
                  variant="caption"
                  tone={row === 0 ? 'muted' : undefined}
                  align={column === 0 ? 'start' : 'end'}
                  numeric
                  style={styles.cell}
                >
                  {cell}
                </Text>
              ))}
            </Inline>
          ))}
        </Part>
      )}
      <Part>{words.facts.map(asFact)}</Part>
      <ReferenceCode reference={receipt.reference} />
      {!!business.receiptFooter && (
        <Text tone="muted" align="center">
          {business.receiptFooter}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  paper: {
    padding: space.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  part: { paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.border },
  line: { alignItems: 'flex-start' },
  cell: { flex: 1 },
  code: { alignItems: 'center', paddingTop: space.sm },
  reference: { letterSpacing: 2, writingDirection: 'ltr' },
});
