export const weather = {
    title: 'Weather and air',
    invitation: "See today's weather and air quality where you are.",
    chooseCity: 'Choose a city',
    useLocation: 'Use my location',
    changePlace: 'Change place',
    cities: 'Cities and counties',
    nearYou: 'Near you',
    air: 'Air quality: {{level}}',
    airLevels: {
        good: 'Good',
        fair: 'Fair',
        moderate: 'Moderate',
        poor: 'Poor',
        veryPoor: 'Very poor',
    },
    details: 'Humidity {{humidity}}% · PM2.5 {{pm25}} µg/m³',
    sample: 'Sample, not real weather',
    updated: 'Updated: {{time}}',
    outdated: 'Could not refresh. Last updated: {{time}}',
    failed: 'The weather could not be loaded.',
    errors: {
        location_denied: 'Location is not allowed. Choose a city instead.',
        location_unavailable:
            'Your location could not be found. Choose a city instead.',
    },
};
