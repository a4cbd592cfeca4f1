import { Row } from '@/components/ui';
import { useDiaryWeek } from '@/features/diary/useDiaryWeek';
import { useRecordOwner } from '@/features/records';
import { happenedAt, type ExerciseLog } from '@medication-reminder/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DiaryList } from './DiaryList';

export function ExercisePanel(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <DiaryList
            week={useDiaryWeek('exercise-logs')}
            add={{
                label: t('diary.exercise.add'),
                onPress: () => navigation.navigate('AddExercise'),
            }}
            empty={{
                icon: 'walk',
                title: t('diary.exercise.none'),
                message: t('diary.exercise.noneHelp'),
            }}
            renderEntry={(exercise) => <ExerciseRow exercise={exercise} />}
        />
    );
}

function ExerciseRow({ exercise }: { exercise: ExerciseLog }): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { timeZone, readOnly } = useRecordOwner();
    const { id, activity, minutes, intensity } = exercise;
    const { date, time } = happenedAt(exercise, timeZone);
    const edit = (): void => navigation.navigate('EditExercise', { id, date });
    return (
        <Row
            icon="walk"
            tone="secondary"
            title={activity}
            detail={[
                time,
                t('diary.exercise.duration', { minutes }),
                t(`diary.exercise.intensities.${intensity}`),
            ].join(' · ')}
            onPress={readOnly ? undefined : edit}
        />
    );
}
