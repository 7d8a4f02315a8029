import { z } from 'zod';

import { GraphRefusal } from './endpoint';
import type { AccountState } from '../accounts';
import type { ProviderTemplate } from '../controlContracts';
import { listParameterNames, PARAMETER_PATTERN } from '../templates';

const MAX_RENDERED_LENGTH = 1024;

const parameterSchema = z.object({
  type: z.literal('text'),
  text: z.string().min(1),
  parameter_name: z.string().optional(),
});

export const templateMessageSchema = z.object({
  name: z.string(),
  language: z.object({ code: z.string() }),
  components: z
    .array(z.object({ type: z.string(), parameters: z.array(parameterSchema) }))
    .default([]),
});

type TemplateMessage = z.infer<typeof templateMessageSchema>;

function requireApprovedTemplate(
  account: AccountState,
  message: TemplateMessage,
): ProviderTemplate {
  const template = account.templates.find(
    ({ name, language }) => name === message.name && language === message.language.code,
  );
  if (template?.status === 'PAUSED') {
    throw new GraphRefusal('Template is paused', 132015);
  }
  if (template?.status !== 'APPROVED') {
    throw new GraphRefusal('Template name does not exist in the translation', 132001);
  }
  return template;
}

function renderText(
  text: string,
  parameters: z.infer<typeof parameterSchema>[],
  isNamed: boolean,
): string {
  if (parameters.length !== listParameterNames(text).length) {
    throw new GraphRefusal('Number of parameters does not match the expected number', 132000);
  }
  if (parameters.some((parameter) => /[\n\t]| {5}/.test(parameter.text))) {
    throw new GraphRefusal('A parameter has a line break, a tab or five spaces in a row', 132018);
  }
  const renderedText = text.replace(PARAMETER_PATTERN, (_placeholder, name: string) => {
    const parameter = isNamed
      ? parameters.find((candidate) => candidate.parameter_name === name)
      : parameters[Number(name) - 1];
    if (parameter === undefined || isNamed !== (parameter.parameter_name !== undefined)) {
      throw new GraphRefusal('Parameter format does not match the template', 132012);
    }
    return parameter.text;
  });
  if (Array.from(renderedText).length > MAX_RENDERED_LENGTH) {
    throw new GraphRefusal('Translated text is too long', 132005);
  }
  return renderedText;
}

/** The text that the customer sees. */
export function renderTemplate(account: AccountState, message: TemplateMessage): string {
  const template = requireApprovedTemplate(account, message);
  const isNamed = template.parameter_format === 'NAMED';
  return template.components
    .flatMap(({ type, text }) => {
      const sent = message.components.find((component) => component.type.toUpperCase() === type);
      return text === undefined ? [] : renderText(text, sent?.parameters ?? [], isNamed);
    })
    .join('\n\n');
}
