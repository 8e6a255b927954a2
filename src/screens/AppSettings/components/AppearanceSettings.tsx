import { capitalize } from 'es-toolkit/string';
import CheckIcon from 'lucide-react-native/icons/check';
import SunMoonIcon from 'lucide-react-native/icons/sun-moon';
import { View } from 'react-native';
import { Card } from '../../../components/Card/Card';
import { Choice } from '../../../components/Choice/Choice';
import { Row } from '../../../components/Layout/Row';
import { PickerRow } from '../../../components/ListRow/PickerRow';
import { Section } from '../../../components/Section/Section';
import { ACCENT_COLORS } from '../../../constants/palette';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { ACCENTS, APPEARANCES } from '../../../types/settings';
import { useSettings } from '../useSettings';
import { useStyles } from './AppearanceSettings.styles';

export function AppearanceSettings() {
  const styles = useStyles();
  const { colorScheme } = useAppTheme();
  const { settings, saveSettings } = useSettings();
  return (
    <Section label="Appearance">
      <Card hasListRows>
        <PickerRow
          icon={SunMoonIcon}
          label="Theme"
          options={APPEARANCES}
          value={settings.appearance}
          formatOption={capitalize}
          onChange={appearance => saveSettings({ appearance })}
        />
        <Row role="radiogroup" aria-label="Accent colour" isSpread gap={0} style={styles.swatches}>
          {ACCENTS.map(accent => (
            <Choice
              key={accent}
              aria-label={capitalize(accent)}
              isSelected={accent === settings.accent}
              onPress={() => saveSettings({ accent })}
              style={styles.target}
            >
              <View
                style={[
                  styles.swatch,
                  { backgroundColor: ACCENT_COLORS[accent][colorScheme].indicator },
                ]}
              >
                {accent === settings.accent && (
                  <CheckIcon
                    color={ACCENT_COLORS[accent].dark.onAction}
                    size={22}
                    strokeWidth={3}
                  />
                )}
              </View>
            </Choice>
          ))}
        </Row>
      </Card>
    </Section>
  );
}
