import {
    ARTICLE_CATEGORY_NAMES,
    PARTNER_CATEGORY_NAMES,
} from '@medication-reminder/core';

/** Under `resources`, the keys are those that react-admin looks up by itself. */
export const en = {
    title: 'Content admin · Medication Reminder',
    signInHelp: 'Whoever runs the server makes accounts and resets passwords.',
    resources: {
        articles: {
            name: 'Articles',
            empty: 'No articles yet',
            action: { create: 'Write an article', show: 'Read the saved text' },
            page: { create: 'New article' },
            message: {
                delete_content:
                    'It leaves the app, and cannot be brought back. To keep the text, withdraw it instead.',
            },
            notifications: {
                created: 'Article saved as a draft',
                updated: 'Article saved',
                deleted: 'Article deleted',
            },
            fields: {
                title: 'Title',
                body: 'Text',
                category: 'Category',
                locale: 'Language',
                medicineIds: 'Medicines',
                conditionIds: 'Conditions',
                publishedAt: 'Published from',
                reviewStatus: 'Status',
                reviewedBy: 'Approved by',
                reviewedAt: 'Approved on',
            },
            help: {
                body: '## starts a heading, - a list item, and **two stars** make bold.',
                locale: 'A translation is an article of its own.',
                conditionIds:
                    'With no medicine and no condition, every patient gets it.',
                publishedAt:
                    'In your own time zone. Leave it empty to publish on approval.',
            },
        },
        'partner-services': {
            name: 'Partner services',
            empty: 'No partner services yet',
            action: { create: 'Add a partner service' },
            page: { create: 'New partner service' },
            message: {
                delete_content:
                    'It cannot be brought back. To hide it for a while, switch off “Shown in the app” instead.',
            },
            notifications: {
                created: 'Partner service added',
                updated: 'Partner service saved',
                deleted: 'Partner service deleted',
            },
            fields: {
                category: 'Category',
                titleZh: 'Chinese title',
                summaryZh: 'Chinese summary',
                title: 'English title',
                summary: 'English summary',
                url: 'Web page',
                active: 'Shown in the app',
            },
            help: {
                url: 'An address that starts with https://',
                active: 'It needs no approval: patients see it as soon as it is saved with this on.',
            },
        },
        medicines: {
            name: 'Medicines',
            empty: 'No medicines yet. Patients can join once a sponsor’s medicine is listed.',
            action: { create: 'Add a medicine' },
            page: { create: 'New medicine' },
            notifications: {
                created: 'Medicine added',
                updated: 'Medicine saved',
            },
            fields: {
                name: 'Generic name',
                nameZh: 'Chinese name',
                conditionTags: 'Prescribed for',
                sponsorProduct: 'Sponsor’s medicine',
                active: 'Patients can choose it',
            },
            help: {
                name: 'In English. A change shows in patients’ reminders, so never make it another medicine.',
                nameZh: 'The trade name on the bag, without form or strength. If there is none, repeat the generic name.',
                sponsorProduct:
                    'A patient needs at least one of these to join.',
                active: 'When this is off, patients who already take it keep their plans.',
            },
        },
        conditions: {
            name: 'Conditions',
            empty: 'No conditions yet',
            action: { create: 'Add a condition' },
            page: { create: 'New condition' },
            notifications: {
                created: 'Condition added',
                updated: 'Condition saved',
            },
            fields: {
                name: 'English name',
                nameZh: 'Chinese name',
                active: 'Patients can choose it',
            },
            help: {
                active: 'When this is off, patients who have chosen it keep it.',
            },
        },
    },
    articleCategories: ARTICLE_CATEGORY_NAMES.en,
    partnerCategories: PARTNER_CATEGORY_NAMES.en,
    preview: 'Preview',
    onApproval: 'On approval',
    noMatch: 'Nothing matches',
    status: {
        draft: 'Draft',
        approved: 'Approved',
        scheduled: 'Approved, for later',
        sample: 'Sample, not reviewed',
        deleted: 'Deleted by a colleague',
    },
    whoSees: {
        draft: 'Patients cannot see this draft. Approve it once it has passed medical review.',
        approved: 'Patients can read this article.',
        scheduled: 'Patients will get this article at the time below.',
        sample: 'Patients can read this sample, under a label that says so.',
        deleted:
            'Only you see it, because you have unsaved changes. Edit it to save or discard them.',
    },
    editingApproved:
        'Saving a change takes this article out of the app until it is approved again.',
    approve: {
        action: 'Approve',
        question: 'Approve “%{title}”?',
        warning:
            'Approve only a text that has passed medical review. Your e-mail address and the time are recorded.',
        done: 'Article approved',
    },
    withdraw: {
        action: 'Withdraw',
        question: 'Withdraw “%{title}”?',
        warning:
            'It becomes a draft and leaves the app, also for patients who saved it.',
        done: 'Article withdrawn',
    },
    unsaved: {
        restored: 'The form holds changes that you have not saved yet.',
        overtaken:
            'A colleague has saved a newer version. Read it before you save, since your changes below will replace theirs.',
        deleted:
            'A colleague has deleted this. Your text is kept below, and saving adds it anew.',
        discard: 'Discard my changes',
    },
    problems: {
        required: 'Please fill this in',
        too_long: 'Use at most %{limit} characters',
        https_only: 'Enter a full address that starts with https://',
        year_out_of_range: 'Please check the year',
        invalid_text: 'This has a character that cannot be stored',
        unknown: 'Please check this',
    },
    errors: {
        unreachable: 'The server could not be reached. Try again.',
        wrong_password: 'The e-mail address or password is wrong.',
        too_many_attempts: 'Too many tries. Wait 15 minutes.',
        signed_out: 'Your sign-in has ended. Sign in again to go on.',
        changed_meanwhile:
            'Not done: a colleague has changed this since you opened it.',
        duplicate: 'Not saved: the same one is already in the list.',
        not_found: 'This no longer exists.',
        unknown: 'That did not work. Try again in a moment.',
    },
    // Where react-admin's own English is unclear.
    ra: {
        auth: {
            email: 'E-mail address',
            user_menu: 'Account',
            logout: 'Sign out',
        },
        page: {
            edit: 'Edit “%{recordRepresentation}”',
            show: '%{recordRepresentation}',
            invite: 'Add the first one.',
        },
        message: {
            delete_title: 'Delete “%{recordRepresentation}”?',
            invalid_form: 'Not saved. Check the marked fields.',
            unsaved_changes:
                'Leave without saving? Your changes wait in this browser, and nobody else gets them.',
        },
        navigation: { no_filtered_results: 'Nothing matches.' },
        notification: {
            item_doesnt_exist:
                'That could not be opened. It has been deleted, or the server cannot be reached.',
        },
    },
};
