import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FieldError } from '../../components/FieldError';
import { Box, Words } from '../../components/primitives';
import { useLocale } from '../../hooks/useLocale';
import type { Phrase } from '../../text/phrase';
import { formText } from '../../text/strings/screens';
import { face, ink, space } from '../../theme/tokens';
import { type } from '../../theme/typography';
import { DraftInput } from './DraftInput';
import { useDraft } from './formSession';

interface NumberFieldProps {
  fieldKey: string;
  title: Phrase;
  symbol?: string;
  unit?: Phrase;
  hint?: Phrase;
  optional?: boolean;
  placeholder?: string;
}

export const NumberField = memo(function NumberField(props: NumberFieldProps): ReactElement {
  const { fieldKey: key, title, symbol, unit, hint, optional, placeholder } = props;
  const locale = useLocale();
  const error = useDraft(({ reading }) => reading.errors[key]);
  const echo = useDraft(({ reading }) => reading.echoes[key]);
  const aside = [unit?.[locale], optional && formText.optional[locale]].filter(Boolean).join(', ');
  return (
    <Box style={styles.field}>
      <Box style={styles.heading}>
        <Words style={styles.label}>
          {title[locale]}
          {symbol && <Words style={styles.symbol}>{`\u00a0\u00a0${symbol}`}</Words>}
        </Words>
        <Words style={styles.aside}>{aside}</Words>
      </Box>
      <DraftInput
        fieldKey={key}
        testID={`field-${key}`}
        aria-label={[title[locale], symbol, aside].filter(Boolean).join(', ')}
        placeholder={placeholder}
      />
      {/* The line is always there, so that a message moves nothing from under a finger. */}
      <Box style={styles.notes}>
        {error && <FieldError testID={`error-${key}`} message={error} />}
        {!error && echo && (
          <Words testID={`echo-${key}`} style={styles.echo}>
            {echo}
          </Words>
        )}
        {hint && <Words style={type.caption}>{hint[locale]}</Words>}
      </Box>
    </Box>
  );
});

const styles = StyleSheet.create({
  field: { gap: 2 },
  heading: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm, marginBottom: 2 },
  label: { ...type.label, flex: 1 },
  symbol: { fontFamily: face.heavy, fontSize: 14, color: ink.main },
  aside: { ...type.caption, maxWidth: '40%', textAlign: 'right' },
  notes: { minHeight: 18 },
  echo: { ...type.label, color: ink.main },
});
