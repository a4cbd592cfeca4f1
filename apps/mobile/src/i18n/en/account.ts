export const account = {
    otherLanguage: '中文',
    createAccount: 'Create an account',
    haveAccount: 'I have an account',
    welcome: {
        lead: 'Every dose on time, ',
        accent: 'with family close',
        reminders: 'Medicine and visit reminders',
        remindersHelp: 'They ring even without a network',
        vitals: 'Blood pressure, glucose and more',
        vitalsHelp: 'In a table that your doctor can read',
        family: 'Share with family',
        familyHelp: 'You choose what they see',
    },
    modes: 'Sign in or sign up',
    signIn: {
        tab: 'Sign in',
        lead: 'Welcome ',
        accent: 'back',
        submit: 'Sign in',
    },
    signUp: {
        tab: 'Sign up',
        lead: 'Create ',
        accent: 'your account',
        submit: 'Send me a code',
    },
    identifier: 'Mobile number or e-mail',
    password: 'Password',
    newPassword: 'New password',
    passwordHint: 'At least {{limit}} characters.',
    consent: 'I agree to the privacy policy',
    readPolicy: 'Read the privacy policy',
    forgotPassword: 'Forgot password',
    reset: {
        title: 'Reset password',
        help: 'Choose a new password, and we will send a code to confirm that it is you. Your other devices will then ask you to sign in again.',
    },
    code: {
        title: 'Enter the code',
        help: 'We sent six digits to {{identifier}}. They work for 10 minutes.',
        label: 'One-time code',
        sendAgain: 'Send a new code',
        sentAgain: 'A new code is on its way',
        change: 'Change number or e-mail',
    },
    expired: {
        title: 'Please sign in again',
        why: 'Your sign-in on this device has ended, perhaps because the password was changed or the service was restored from a backup.',
        message:
            'Reminders and recording still work, but nothing is backed up or shared until you do.',
    },
    lost: {
        hint: 'If your account is no longer found, sign up again here. You can keep the records on this device.',
        title: 'Keep the records of {{name}}?',
        message:
            'This device holds records from an earlier account for {{identifier}}, which the server no longer has. Keep them only if the new account is also for {{name}}.',
        named: 'The new account is in the name of {{name}}, and anyone it shares with will see them. If you have added your medicines again, check afterwards that none is listed twice.',
        keep: 'Keep the records',
        somebodyElse: 'For somebody else',
    },
    signOut: {
        action: 'Sign out',
        named: 'Sign out {{name}}?',
        unnamed: 'Sign out?',
        unsynced_one:
            '1 record has not reached the server, and would be lost for good.',
        unsynced_other:
            '{{count}} records have not reached the server, and would be lost for good.',
        stranded:
            'The records from your earlier account are only on this device, and would be lost for good. Set up as a patient first to keep them.',
        photos: 'Your meal and medicine photos are only on this device, and would be lost for good.',
        reminders:
            'Reminders stop on this device. Synced records come back when you sign in again.',
        unchecked:
            'Reminders stop on this device. This sign-in has ended, so the app cannot check that the server has all of the records here. To be sure, sign in to this account again first.',
        unreached:
            'Reminders stop on this device. The server cannot be reached, so the app cannot check that it has all of the records here. To be sure, sign out once you are online.',
        anyway: 'Delete them and sign out',
        stay: 'Stay signed in',
    },
    role: {
        title: 'How will you use the app?',
        help: 'You can do both later.',
        patient: 'I am a patient',
        patientHelp: 'Get reminders and keep my own records',
        viewer: 'I have an invite',
        viewerHelp: 'See the records that a relative shares with me',
        otherAccount: 'Use another account',
    },
    profile: {
        title: 'About you',
        name: 'Name',
        nameHint: 'Family you share with will see this name.',
        viewerNameHint: 'The person who invited you will see this name.',
        birthYear: 'Year of birth',
        birthYearHint: 'Such as 1954, or the ROC year 43.',
        rocYear: 'Use {{year}} (ROC {{rocYear}})',
        sex: 'Sex',
        sexes: { female: 'Female', male: 'Male', other: 'Other' },
        medicineIds: {
            label: 'Medicines your doctor prescribed',
            choose: 'Choose medicines',
            nothingFound:
                'Nothing matches. Try the generic name. An unlisted medicine can be added later, with its reminders.',
        },
        conditionIds: {
            label: 'Conditions (optional)',
            choose: 'Choose conditions',
            nothingFound:
                'Nothing matches. Try part of the name, or leave it out.',
        },
        sampleSponsors:
            'A sample list, unreviewed and from no drug maker. {{names}} qualify.',
        search: 'Search',
        declaration:
            'I confirm that my doctor prescribed these medicines for an approved use',
        finish: 'Finish',
    },
    ineligible: {
        title: 'None of these medicines qualifies',
        reason: 'This service is for patients whose doctor has prescribed one of the sponsor’s medicines.',
        advice: 'If you are unsure what you take, ask your doctor or call the hotline. Do not change your medicines in order to join.',
        check: 'Check my medicines again',
    },
    errors: {
        invalid_identifier:
            'Enter a mobile number such as 0912-345-678, or an e-mail address. Start a foreign number with + and its country code.',
        password_too_short: 'Use at least {{limit}} characters.',
        consent_required: 'Please agree to the privacy policy to go on.',
        declaration_required: 'Please confirm this to go on.',
        sex_required: 'Please choose one.',
        wrong_password: 'The number, e-mail or password is wrong.',
        wrong_code: 'That code is wrong. Please check it.',
        code_expired: 'That code no longer works. Send a new one.',
        already_registered:
            'You already have an account. Go back and sign in, or reset your password.',
        not_registered:
            'There is no account for this number or e-mail. Go back and sign up.',
        sms_unavailable:
            'Text messages cannot be sent at present. Please use an e-mail address.',
        email_unavailable:
            'E-mail cannot be sent at present. Please use a mobile number.',
        code_not_sent: 'The code could not be sent. Please try again shortly.',
        invalid_birth_year: 'Enter a year such as 1954.',
        maybe_roc_year: 'Confirm the year below, or enter all four digits.',
        unknown_medicine:
            'One of these medicines is no longer listed. Please choose again.',
    },
};
