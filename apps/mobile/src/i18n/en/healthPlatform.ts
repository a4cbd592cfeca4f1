export const healthPlatform = {
    names: {
        appleHealth: 'Apple Health',
        healthConnect: 'Health Connect',
        none: "Phone's health app",
    },
    unavailable: {
        appleHealth: 'Not available on this device.',
        healthConnect: 'Not available. Install or update Health Connect first.',
        none: 'Not available in a browser. Use the phone app.',
    },
    status: {
        none: 'Copy your vitals from the last {{days}} days, and new ones, into the Health log. Family who see your vitals see these too.',
        running: 'Looking for new readings…',
        done: 'Checked for new readings. If some are missing, see what {{name}} lets this app read.',
        partial:
            'Some kinds of reading could not be copied. See what {{name}} lets this app read.',
        denied: 'Not allowed. In {{name}}, let this app read your vitals.',
        failed: 'Could not copy just now. It needs a connection, and tries again when you next open the app.',
    },
};
