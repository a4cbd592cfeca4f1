/** The Web Lock that a tab holds while a reload would cost its user nothing. */
export const AT_REST = 'at-rest';
