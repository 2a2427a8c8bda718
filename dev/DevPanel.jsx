import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { CORNER, PALETTES, SPACE } from '../constants/theme';
import { formatFullDate, toDateKey } from '../utils/dates';
import { controls } from './controls';
import { settingsState } from './settings';

const SUBSCRIPTION_PRESETS = { Never: null, Active: 365, 'Ended yesterday': -1, Lapsed: -10 };
const DAY_SHIFTS = { '−1 day': -1, '+1 day': 1, '+2 days': 2, '+1 week': 7, '+5 weeks': 35 };

const SETTING_CHOICES = [
    { key: 'billing', title: 'Store', values: ['available', 'unreachable', 'refused', 'pending', 'cancelled'] },
    { key: 'steps', title: 'Step permission', values: ['granted', 'refused', 'unavailable', 'needsInstall', 'noData'] },
    { key: 'notifications', title: 'Notification permission', values: ['granted', 'refused'] },
    { key: 'storage', title: 'Storage', values: ['working', 'full', 'unopenable'] },
    { key: 'fontScale', title: 'Text scale (browser)', values: [1, 1.3, 2] },
];

const PanelButton = ({ label, isSelected, onPress }) => (
    <Pressable role="button" onPress={onPress} style={[styles.button, isSelected && styles.selectedButton]}>
        <Text style={[styles.label, isSelected && styles.selectedLabel]}>{label}</Text>
    </Pressable>
);

const Section = ({ title, children }) => (
    <View role="group" aria-label={title} style={styles.section}>
        <Text style={styles.title}>{title}</Text>
        {children}
    </View>
);

const DevPanel = () => {
    const settings = useStore(settingsState);
    return (
        <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
            <Section title="Subscription">
                {Object.entries(SUBSCRIPTION_PRESETS).map(([label, daysUntilExpiry]) => (
                    <PanelButton key={label} label={label} onPress={() => controls.setSubscription(daysUntilExpiry)} />
                ))}
            </Section>
            <Section title={`Date: ${formatFullDate(toDateKey(controls.services.clock.now()))}`}>
                {Object.entries(DAY_SHIFTS).map(([label, dayCount]) => (
                    <PanelButton
                        key={label}
                        label={label}
                        onPress={() => controls.setDayOffset(settings.dayOffset + dayCount)}
                    />
                ))}
                <PanelButton label="Real date" onPress={() => controls.setDayOffset(0)} />
            </Section>
            <Section title="Replace all records">
                <PanelButton label="Half a year of sample history" onPress={controls.loadSampleHistory} />
            </Section>
            {SETTING_CHOICES.map(({ key, title, values }) => (
                <Section key={key} title={title}>
                    {values.map((value) => (
                        <PanelButton
                            key={value}
                            label={value}
                            isSelected={settings[key] === value}
                            onPress={() => controls.changeSettings({ [key]: value })}
                        />
                    ))}
                </Section>
            ))}
        </ScrollView>
    );
};

const colors = PALETTES.dark;
const styles = StyleSheet.create({
    panel: { borderRadius: CORNER.card, backgroundColor: colors.card },
    content: { padding: SPACE.l, gap: SPACE.l },
    section: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
    title: { width: '100%', color: colors.inkSoft, fontWeight: '600' },
    button: {
        paddingHorizontal: SPACE.m,
        paddingVertical: SPACE.s,
        borderRadius: CORNER.tile,
        backgroundColor: colors.well,
    },
    selectedButton: { backgroundColor: colors.accent },
    label: { color: colors.ink },
    selectedLabel: { color: colors.onFill },
});

export default DevPanel;
