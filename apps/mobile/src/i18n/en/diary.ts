export const diary = {
    segments: { vitals: 'Vitals', meals: 'Meals', exercise: 'Exercise' },
};
