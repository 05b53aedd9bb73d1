import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/ui/Card';
import {IconCircle} from '../../components/ui/IconCircle';
import {Screen} from '../../components/ui/Screen';
import {ScrollBody} from '../../components/ui/ScrollBody';
import {Text} from '../../components/ui/Text';
import {PRIVACY_SECTIONS} from '../../data/privacyStatement';
import {spacing} from '../../styles/layout';

export function PrivacyScreen({onBack}: {onBack(): void}): ReactElement {
  return (
    <Screen
      title="Privacy"
      onBack={onBack}
      headerContent={
        <Text variant="figure" color="onPrimary">
          {'Greenby collects\nno data about you.'}
        </Text>
      }>
      <ScrollBody>
        {PRIVACY_SECTIONS.map(({icon, title, text}) => (
          <Card key={title} style={styles.section}>
            <IconCircle icon={icon} />
            <View style={styles.texts}>
              <Text variant="section" role="heading">
                {title}
              </Text>
              <Text variant="secondary" color="secondaryText">
                {text}
              </Text>
            </View>
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: {flexDirection: 'row'},
  texts: {flex: 1, gap: spacing.xs},
});
