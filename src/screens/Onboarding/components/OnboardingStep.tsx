import { range } from 'es-toolkit/math';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { IconTile } from '../../../components/IconTile/IconTile';
import { Row } from '../../../components/Layout/Row';
import { Page } from '../../../components/Page/Page';
import { ThemedText } from '../../../components/ThemedText/ThemedText';
import { MAX_FONT_SCALES } from '../../../constants/theme';
import { useIsSmallScreen } from '../../../hooks/useIsSmallScreen';
import { useFinishOnboarding } from '../useFinishOnboarding';
import { IllustrationCanvas } from './IllustrationCanvas';
import { useStyles } from './OnboardingStep.styles';

/** A third step exists only on Android phones that need the exact-alarm setting. */
const MIN_STEP_COUNT = 2;

interface Props {
  stepNumber: number;
  illustration: ReactNode;
  title: string;
  points: { icon: LucideIcon; text: string }[];
  /** The step's buttons. */
  children: ReactNode;
}

export function OnboardingStep({ stepNumber, illustration, title, points, children }: Props) {
  const styles = useStyles();
  const isSmallScreen = useIsSmallScreen();
  const finishOnboarding = useFinishOnboarding();
  const stepCount = Math.max(stepNumber, MIN_STEP_COUNT);
  const footer = (
    <>
      <Row
        accessible
        role="img"
        aria-label={`Step ${stepNumber} of ${stepCount}`}
        gap={6}
        style={styles.dots}
      >
        {range(1, stepCount + 1).map(dotNumber => (
          <View
            key={dotNumber}
            style={[styles.dot, dotNumber === stepNumber && styles.currentDot]}
          />
        ))}
      </Row>
      {children}
    </>
  );
  return (
    <Page footer={footer}>
      <View style={styles.hero}>
        <IllustrationCanvas>{illustration}</IllustrationCanvas>
        <Button
          label="Skip"
          variant="card"
          isCompact
          onPress={() => finishOnboarding('Tabs')}
          style={styles.skipButton}
        />
      </View>
      <ThemedText
        role="heading"
        variant={isSmallScreen ? 'pageTitle' : 'headline'}
        maxFontSizeMultiplier={MAX_FONT_SCALES.title}
        style={styles.title}
      >
        {title}
      </ThemedText>
      {points.map(({ icon, text }) => (
        <Row key={text}>
          <IconTile icon={icon} color="card" size={isSmallScreen ? 'small' : 'large'} />
          <ThemedText variant="strong">{text}</ThemedText>
        </Row>
      ))}
    </Page>
  );
}
