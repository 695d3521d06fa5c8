import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { FieldError } from '../../components/FieldError';
import { useLocale } from '../../hooks/useLocale';
import type { Phrase } from '../../text/phrase';
import { formText } from '../../text/strings/screens';
import { face, ink, space, type } from '../../theme/tokens';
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
    <View style={styles.field}>
      <View style={styles.heading}>
        <Text style={styles.label}>
          {title[locale]}
          {symbol && <Text style={styles.symbol}>{`\u00a0\u00a0${symbol}`}</Text>}
        </Text>
        <Text style={styles.aside}>{aside}</Text>
      </View>
      <DraftInput
        fieldKey={key}
        testID={`field-${key}`}
        aria-label={[title[locale], symbol, aside].filter(Boolean).join(', ')}
        placeholder={placeholder}
      />
      {/* The line is always there, so that a message moves nothing from under a finger. */}
      <View style={styles.notes}>
        {error && <FieldError testID={`error-${key}`} message={error} />}
        {!error && echo && (
          <Text testID={`echo-${key}`} style={styles.echo}>
            {echo}
          </Text>
        )}
        {hint && <Text style={type.caption}>{hint[locale]}</Text>}
      </View>
    </View>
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
