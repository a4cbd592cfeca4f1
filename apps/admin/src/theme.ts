import { defaultLightTheme, type RaThemeOptions } from 'react-admin';

// The app's light colours, as LOOK.md gives them.
const TEAL = '#0F6E56';
const TEAL_TINT = '#E9F7F2';
const BORDER = '1.5px solid #E5E7EB';
const LETS_SAVE_STICK = {
    styleOverrides: { root: { '& .MuiCard-root': { overflow: 'clip' } } },
};

export const theme: RaThemeOptions = {
    ...defaultLightTheme,
    palette: {
        primary: { main: TEAL },
        secondary: { main: TEAL },
        success: { main: '#15803D' },
        warning: { main: '#B45309' },
        error: { main: '#B91C1C' },
        info: { main: '#0369A1' },
        background: { default: '#F8FAFC' },
        text: { primary: '#111827', secondary: '#4B5563', disabled: '#6B7280' },
    },
    shape: { borderRadius: 12 },
    typography: {
        fontFamily: 'system-ui, sans-serif',
        h6: { fontWeight: 700 },
        button: { fontWeight: 700, textTransform: 'none' },
    },
    components: {
        ...defaultLightTheme.components,
        MuiAppBar: { defaultProps: { elevation: 0 } },
        MuiCard: {
            styleOverrides: { root: { border: BORDER, boxShadow: 'none' } },
        },
        MuiTextField: {
            defaultProps: {
                ...defaultLightTheme.components?.MuiTextField?.defaultProps,
                variant: 'outlined',
            },
        },
        MuiFormControl: {
            defaultProps: {
                ...defaultLightTheme.components?.MuiFormControl?.defaultProps,
                variant: 'outlined',
            },
        },
        RaSimpleForm: {
            styleOverrides: {
                root: {
                    '& .MuiAlert-root': {
                        alignSelf: 'stretch',
                        alignItems: 'center',
                        marginBottom: 16,
                    },
                },
            },
        },
        MuiFormHelperText: { styleOverrides: { root: { marginBottom: 8 } } },
        RaEdit: LETS_SAVE_STICK,
        RaCreate: LETS_SAVE_STICK,
        RaToolbar: {
            styleOverrides: {
                root: {
                    position: 'sticky',
                    bottom: 0,
                    zIndex: 2,
                    justifyContent: 'space-between',
                    background: TEAL_TINT,
                },
            },
        },
        RaMenuItemLink: {
            styleOverrides: {
                root: {
                    minHeight: 48,
                    '&.RaMenuItemLink-active': {
                        background: TEAL_TINT,
                        color: TEAL,
                        fontWeight: 700,
                        '& svg': { color: TEAL },
                    },
                },
            },
        },
        RaLogin: {
            styleOverrides: {
                root: {
                    background: TEAL_TINT,
                    '& .RaLogin-icon': { background: TEAL },
                },
            },
        },
    },
};
