/** The billing stand-in issues transaction ids with this prefix, and the verifier stand-in settles them. */
export const TEST_TRANSACTION_PREFIX = 'test_';
