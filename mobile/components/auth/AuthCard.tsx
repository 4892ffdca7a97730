import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import mark from '@/assets/mark.png';
import { Card, Column, Text } from '@/components/ui';
import { colors, radius, shadows, sizes, space } from '@/constants/tokens';
import { useKeyboardOverlap } from '@/platform/keyboard';

export function AuthCard({
  title,
  text,
  children,
}: {
  title: string;
  text: string;
  children: ReactNode;
}) {
  const { overlap, onLayout } = useKeyboardOverlap();
  return (
    <LinearGradient
      colors={[colors.brand, colors.brandEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.fill}
    >
      <StatusBar style="light" />
      <View onLayout={onLayout} style={[styles.fill, { paddingBottom: overlap }]}>
        <SafeAreaView style={styles.fill}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
            <Card style={styles.card}>
              <Column style={styles.badge}>
                <Image source={mark} alt="" style={styles.mark} />
              </Column>
              <Column gap="xs">
                <Text variant="title" role="heading" align="center">
                  {title}
                </Text>
                <Text tone="muted" align="center">
                  {text}
                </Text>
              </Column>
              {children}
            </Card>
          </ScrollView>
        </SafeAreaView>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  card: {
    width: '100%',
    maxWidth: sizes.signIn,
    gap: space.lg,
    padding: space.xl,
    borderRadius: radius.sheet,
    boxShadow: shadows.raised,
  },
  badge: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 64,
    height: 64,
    borderRadius: 18,
    backgroundColor: colors.brand,
  },
  mark: { width: 96, height: 96 },
});
