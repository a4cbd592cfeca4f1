/** Every reason for which the server steps outside row-level security. */
export type PrivilegedPurpose =
    /** Codes, passwords and refresh tokens: nobody is signed in yet. */
    | 'signIn'
    /** Counters that the person counted must not be able to reset. */
    | 'throttle'
    /** The invite belongs to somebody who has shared nothing yet. */
    | 'redeemInvite'
    /** Finds and sends the alerts to which both sides have consented. */
    | 'alertFamily'
    /** Ends grants in both directions and leaves the hashed id. */
    | 'deleteAccount'
    /** No request: start-up, samples, housekeeping and server commands. */
    | 'operate';
