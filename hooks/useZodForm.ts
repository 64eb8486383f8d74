import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { getIssueMessage } from '@/lib/validation/issueMessages';

/** A react-hook-form that validates with `schema` and words its issues for users. */
export function useZodForm<Input extends FieldValues, Output>(
  // An object schema extends `ZodType<any, any>`, so inferring from that would untype every field.
  schema: NoInfer<z.ZodType<Output, Input>> & { _input: Input; _output: Output },
  defaultValues: DefaultValues<NoInfer<Input>>,
): UseFormReturn<Input, unknown, Output> {
  return useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: getIssueMessage }),
    defaultValues,
  });
}
