import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

/** A form checked by a domain input schema. Later changes to `initialValues` are ignored. */
export function useSchemaForm<Values extends FieldValues>(
  schema: z.ZodType<FieldValues, Values>,
  initialValues: NoInfer<Values>,
): UseFormReturn<Values> {
  const [defaultValues] = useState(initialValues as DefaultValues<Values>);
  // The command parses the values again, so the form hands them over as they were typed.
  return useForm<Values>({
    defaultValues,
    resolver: zodResolver(schema, undefined, { raw: true }),
  });
}
