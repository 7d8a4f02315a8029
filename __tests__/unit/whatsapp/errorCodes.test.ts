import { classifyErrorCode } from '@/functions/src/channels/whatsapp/graph/errorCodes';

it.each([2, 4, 80007, 130429, 131000, 131016, 131056, 131057, 133004])(
  'retries code %i',
  (code) => {
    expect(classifyErrorCode(code).outcome).toBe('transient');
  },
);

it.each([
  [190, 'whatsapp_token_invalid'],
  [10, 'whatsapp_permission_missing'],
  [299, 'whatsapp_permission_missing'],
  [368, 'whatsapp_account_restricted'],
  [131042, 'whatsapp_payment_required'],
  [133010, 'whatsapp_number_unregistered'],
])('treats code %i as the channel error %s', (code, channelError) => {
  expect(classifyErrorCode(code)).toEqual({
    outcome: 'failed',
    error: 'channel_unavailable',
    channelError,
  });
});

it.each([
  [131047, 'window_closed'],
  [131026, 'recipient_unreachable'],
  [131048, 'rate_limited'],
  [131053, 'attachment_rejected'],
  [132000, 'template_parameters_invalid'],
  [132015, 'template_unavailable'],
  [999999, 'provider_rejected'],
])('fails only the message for code %i, as %s', (code, error) => {
  expect(classifyErrorCode(code)).toEqual({ outcome: 'failed', error });
});
