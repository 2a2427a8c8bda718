/** @typedef {{title: string, sections: {heading: string, paragraphs: string[]}[]}} LegalDocument */

/** @type {LegalDocument} */
export const PRIVACY_POLICY = {
    title: 'Privacy policy',
    sections: [
        {
            heading: 'Your records stay on your phone',
            paragraphs: [
                'Oakrise has no account, no server, no adverts and no analytics. We never receive what you record, so we cannot read it, share it or sell it.',
            ],
        },
        {
            heading: 'What the app keeps',
            paragraphs: [
                'Oakrise keeps your profile and settings, your sessions, your check-ins and their notes, your daily steps, your benchmarks and any workouts you import. It uses them to plan your sessions and show your progress, and keeps them until you delete them.',
                'The app asks your phone to leave these records out of iCloud and Google backups and out of phone-to-phone transfers. To move to a new phone, export your data in Settings and restore that file on the new one.',
            ],
        },
        {
            heading: 'Steps from Apple Health or Health Connect',
            paragraphs: [
                'Step sync is off until you switch it on. With your permission, Oakrise then reads your step counts for the last 14 days when you open the app, and keeps one total for each day. It uses them to count walking towards your week and to show it in your progress.',
                'It reads nothing else, writes nothing to Apple Health or Health Connect, and never uses your steps for advertising.',
                'You can switch step sync off in Settings, or withdraw permission in Apple Health or Health Connect, at any time. Totals already in Oakrise stay until you delete your data.',
            ],
        },
        {
            heading: 'Your subscription',
            paragraphs: [
                'The App Store or Google Play takes your payment, under its own privacy policy. Oakrise asks the store for its prices and whether you have a subscription, and remembers the answer on your phone so that you can train offline.',
                'The app never sees your payment details, and sends none of your training or health records to the store. The stores give us their usual sales reports, and crash reports if you allow those in your phone’s settings.',
            ],
        },
        {
            heading: 'Reminders',
            paragraphs: [
                'If you set a reminder, your phone schedules it by itself. It can appear on your lock screen, and it never mentions your health or anything you have recorded.',
            ],
        },
        {
            heading: 'Files you share or open',
            paragraphs: [
                'Your records leave the app only when you share an export or a report for your clinician. These files have no password, so anyone who has a copy can read it. You choose where they go.',
                'When you restore or import, Oakrise reads only the file you pick. It removes its own temporary copies of these files the next time it starts.',
            ],
        },
        {
            heading: 'Deleting your data',
            paragraphs: [
                'Delete all data, in Settings, erases your records from this phone and cancels your reminder. Uninstalling the app erases them too. We have no copy and cannot bring them back.',
                'Neither cancels your subscription, removes files you have saved or sent elsewhere, or changes anything in Apple Health or Health Connect.',
            ],
        },
        {
            heading: 'Questions and changes',
            paragraphs: [
                'You can reach us through the support contact on Oakrise’s page in the App Store or Google Play. If this policy changes, the new version will appear here with an update to the app.',
            ],
        },
    ],
};

/** @type {LegalDocument} */
export const TERMS_OF_USE = {
    title: 'Terms of use',
    sections: [
        {
            heading: 'Using Oakrise',
            paragraphs: [
                'Oakrise is a strength-training app for adults, for your own personal use. By using it you agree to these terms.',
                'Your store’s terms apply too: Apple’s standard Licensed Application End User License Agreement on an iPhone, or the Google Play Terms of Service on Android.',
            ],
        },
        {
            heading: 'Fitness information, not medical advice',
            paragraphs: [
                'Oakrise gives general fitness information. It does not diagnose, treat or prevent any condition, and it cannot promise a particular result. Decisions about your health, including HRT, belong with you and your clinician.',
                'See your physician before you start, especially if you have osteoporosis, a heart condition, high blood pressure, pelvic floor symptoms, or a recent injury or operation.',
                'All exercise carries some risk of injury. The exercises and weights are suggestions, and you can always do less. Stop if you feel sharp pain or dizziness. If you have chest pain, faint or struggle to breathe, get emergency help.',
            ],
        },
        {
            heading: 'Your subscription',
            paragraphs: [
                'You need a weekly, monthly or yearly subscription to train with Oakrise. You see the price before you buy, and it is charged to your App Store or Google Play account when you confirm.',
                'Your subscription renews automatically for the same length of time until you cancel. To avoid the next charge, cancel at least 24 hours before the current period ends.',
                'If you reinstall the app or change phones, use Restore with the same store account. A subscription does not move between the App Store and Google Play.',
            ],
        },
        {
            heading: 'Cancelling and refunds',
            paragraphs: [
                'Cancel in your store account; Manage subscription, in Settings, takes you there. You keep access for the time you have paid for. Deleting your data or uninstalling the app does not cancel a subscription.',
                'Ask for a refund through the store where you subscribed.',
                'When a subscription ends, you can still read your progress and past sessions, export your data and delete it.',
            ],
        },
        {
            heading: 'Your records',
            paragraphs: [
                'What you record is yours, and your phone holds the only copy. If the phone is lost or the app is removed, we cannot recover it. Export your data from time to time and keep the file somewhere safe.',
            ],
        },
        {
            heading: 'Your rights',
            paragraphs: [
                'Nothing in these terms takes away your rights under the consumer law where you live.',
                'If these terms change, the new version will appear here with an update to the app. For questions, use the support contact on Oakrise’s page in the App Store or Google Play.',
            ],
        },
    ],
};
