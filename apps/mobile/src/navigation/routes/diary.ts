import {
    AddExerciseScreen,
    EditExerciseScreen,
} from '@/screens/diary/ExerciseScreens';
import { AddMealScreen, EditMealScreen } from '@/screens/diary/MealScreens';

export const diaryRoutes = {
    AddMeal: { screen: AddMealScreen, linking: 'meals/new' },
    EditMeal: { screen: EditMealScreen, linking: 'meals/:date/:id' },
    AddExercise: { screen: AddExerciseScreen, linking: 'exercise/new' },
    EditExercise: { screen: EditExerciseScreen, linking: 'exercise/:date/:id' },
};
