export const TEMPLATE_ERROR_CODES = ['template_name_taken'] as const;
