import { Segments, Stack } from '@/components/ui';
import { useRecordOwner } from '@/features/records';
import { useKeptState } from '@/lib/keptState';
import { space } from '@/styles/tokens';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ExercisePanel } from '../diary/ExercisePanel';
import { MealsPanel } from '../diary/MealsPanel';
import { VitalsPanel } from '../vitals/VitalsPanel';

const SEGMENTS = ['vitals', 'meals', 'exercise'] as const;
type HealthSegment = (typeof SEGMENTS)[number];

interface Props {
    /** What a viewer has been granted. Left out, all three. */
    segments?: readonly HealthSegment[];
}

/** Fills a `<Screen scroll={false}>`: each panel scrolls by itself. */
export const HealthLog = memo(function HealthLog({
    segments = SEGMENTS,
}: Props): ReactNode {
    const { t } = useTranslation();
    const { readOnly } = useRecordOwner();
    const [chosen, setChosen] = useKeptState<HealthSegment | undefined>(
        'segment',
        undefined,
    );
    const shown = segments.find((segment) => segment === chosen) ?? segments[0];
    return (
        <Stack gap="xs" fill>
            {segments.length > 1 && (
                <View style={styles.segments}>
                    <Segments
                        deferred
                        // A viewer has a track of shared pages just above.
                        look={readOnly ? 'underline' : 'track'}
                        label={t('common.tabs.Health')}
                        options={segments.map((value) => ({
                            value,
                            label: t(`diary.segments.${value}`),
                        }))}
                        value={shown}
                        onChange={setChosen}
                    />
                </View>
            )}
            {shown === 'vitals' && <VitalsPanel />}
            {shown === 'meals' && <MealsPanel />}
            {shown === 'exercise' && <ExercisePanel />}
        </Stack>
    );
});

const styles = StyleSheet.create({
    segments: { paddingHorizontal: space.xl },
});
