export const imports = {
    title: 'Bring in old readings',
    file: {
        title: 'From a file',
        help: 'A CSV or Excel file, from another app or a sheet of your own. It is read on this device.',
        another: 'Choose another file',
    },
    paper: {
        title: 'From paper',
        help: 'Type a week of a paper log, with digits alone.',

        withPulse: 'With the pulse',
        twice: 'Two readings each time',
        earlier: 'Earlier week',
        later: 'Later week',
        how: 'A full number moves on by itself. Type 0 to leave a line empty.',
        howWithEnter: 'Type 0 to leave a line empty.',
        second: '{{period}}, second',
        boxes: { v1: 'SYS', v2: 'DIA', companion: 'Pulse', only: '{{unit}}' },
    },
    working: 'Working on it…',
    questions: {
        dateOrder: 'Which day is “{{example}}”?',
        year: 'In which year is “{{example}}”?',
        vital: 'What does “{{example}}” measure?',
        weightUnit: 'In which unit is the weight “{{example}}”?',
        glucoseUnit: 'In which unit is the glucose “{{example}}”?',
    },
    questionHelp:
        'The file does not say. The other rows are read the same way.',
    orders: {
        ymd: 'Year, month, day',
        mdy: 'Month, day, year',
        dmy: 'Day, month, year',
    },
    found_one: '1 new reading',
    found_other: '{{count}} new readings',
    nothingNew: 'No new readings',
    held_one: 'You already have 1, which is not added again.',
    held_other: 'You already have {{count}}, which are not added again.',
    untimed_one:
        '1 reading has no clock time, and is given a usual one for its part of the day.',
    untimed_other:
        '{{count}} readings have no clock time, and are given a usual one for their part of the day.',
    skipped_one: '1 is left out',
    skipped_other: '{{count}} are left out',
    row: 'Row {{row}}',
    more: 'Show more',
    add_one: 'Add 1 reading',
    add_other: 'Add {{count}} readings',
    saved_one: '1 reading added',
    saved_other: '{{count}} readings added',
    errors: {
        file_too_large:
            'This file is larger than {{limit}} MB. Export a shorter period.',
        too_many_rows:
            'This file has more than {{limit}} rows. Export a shorter period.',
        unreadable_file:
            'This file could not be opened. Save it as CSV or .xlsx, without a password.',
        no_columns:
            'No readings were found. The file needs a row of headings with a date and a reading, such as Date, Systolic and Diastolic.',
        history_unavailable:
            'Connect to the internet first, so that the readings you already have are not added twice.',
        device_full:
            'This device had no room for all of them. Connect to the internet and choose the file again to add the rest.',
        average: 'An average or total is no reading.',
        control_test: 'A control test is no reading.',
        no_value: 'It holds no reading.',
        no_date: 'It has no date.',
        unreadable_date: 'This is not a date.',
        unreadable_time: 'This is not a time.',
        unknown_zone: 'This is not a time zone.',
        unknown_unit: 'Its unit is not one that the app knows.',
        half_a_pair: 'A blood pressure needs both numbers.',
        not_a_number: 'This is not a number.',
        unclear_comma: 'The comma could mean thousands or decimals.',
        out_of_range: 'It is outside the range that the app accepts.',
        whole_number_required: 'It must be a whole number.',
        not_expected: 'It has a second number that does not belong to it.',
        diastolic_not_below_systolic:
            'The diastolic must be below the systolic.',
        too_long: 'Its note is longer than {{limit}} characters.',
    },
};
