export const webApp = {
    tip: {
        title: 'Add this page to your Home Screen',
        message:
            "Otherwise, after 7 days without a visit, the browser signs you out and erases photos and anything not yet sent. Press the browser's Share button, then Add to Home Screen, and sign in there once.",
    },
};
