import { Row, type IconName } from '@/components/ui';
import { useDiaryWeek } from '@/features/diary/useDiaryWeek';
import { usePhoto } from '@/features/photos/photos';
import { useRecordOwner } from '@/features/records';
import { radius, size, type Tone } from '@/styles/tokens';
import { happenedAt, type MealLog } from '@medication-reminder/core';
import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DiaryList } from './DiaryList';

const TILES: Record<MealLog['mealType'], { icon: IconName; tone: Tone }> = {
    breakfast: { icon: 'sunny', tone: 'warning' },
    lunch: { icon: 'restaurant', tone: 'success' },
    dinner: { icon: 'moon', tone: 'secondary' },
    snack: { icon: 'cafe', tone: 'info' },
};

export function MealsPanel(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <DiaryList
            week={useDiaryWeek('meal-logs')}
            add={{
                label: t('diary.meal.add'),
                onPress: () => navigation.navigate('AddMeal'),
            }}
            empty={{
                icon: 'restaurant',
                title: t('diary.meal.none'),
                message: t('diary.meal.noneHelp'),
            }}
            renderEntry={(meal) => <MealRow meal={meal} />}
        />
    );
}

function MealRow({ meal }: { meal: MealLog }): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { timeZone, readOnly } = useRecordOwner();
    const { uri, version } = usePhoto(meal.id);
    const { date, time } = happenedAt(meal, timeZone);
    const edit = (): void =>
        navigation.navigate('EditMeal', { id: meal.id, date });
    return (
        <Row
            {...TILES[meal.mealType]}
            title={`${t(`diary.meal.types.${meal.mealType}`)} · ${time}`}
            detail={meal.description}
            leading={
                uri && (
                    <Image
                        key={version}
                        source={{ uri }}
                        cachePolicy="none"
                        accessibilityLabel={t('diary.photo.alt')}
                        style={styles.photo}
                    />
                )
            }
            onPress={readOnly ? undefined : edit}
        />
    );
}

const styles = StyleSheet.create({
    photo: { width: size.tile, height: size.tile, borderRadius: radius.tile },
});
