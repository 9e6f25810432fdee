import {
  captureNote,
  capturesApi,
  describeRefusal,
  fail,
  toRequest,
  type Result,
} from '@companion/core';
import { useState } from 'react';
import { z } from 'zod';

import { Button, IconButton } from '@/components/Button';
import { Dialog } from '@/components/feedback/Dialog';
import { Field } from '@/components/form/Field';
import { FormSheet } from '@/components/form/FormSheet';
import { Group, GroupRow } from '@/components/layout/Group';
import { useChoice } from '@/components/layout/ListDetail';
import { Hint } from '@/components/Text';
import { useWorkspace } from '@/providers/workspace';
import { newId } from '@/services/ids';

import { FileSource } from './FileSource';
import { Picture } from './Picture';
import { CAPTURE_WORK, describeFile } from './words';

import type { PickedFile } from '@/services/picking';

const form = z.object({ note: captureNote });

export function NewCapture({ onClose }: { onClose: () => void }) {
  const { work } = useWorkspace().till;
  const { choose } = useChoice();
  const [file, setFile] = useState<PickedFile>();
  const [leaving, setLeaving] = useState(false);

  async function save({ note }: z.output<typeof form>): Promise<Result<unknown>> {
    if (!file) return fail('Take a photo or choose a file first.');
    const { name, type, bytes } = file;
    const id = newId();
    const { method, url } = toRequest(capturesApi.upload, {
      query: { id, note, type },
      body: bytes,
    });
    const kept = await work.keep({
      id,
      type: CAPTURE_WORK,
      title: note || name,
      screen: `/captures?id=${id}`,
      request: { method, url },
      attachment: bytes,
    });
    if (!kept.ok) return fail(describeRefusal(kept.problem));
    choose(id);
    return kept;
  }

  return (
    <FormSheet
      name="capture"
      title="New capture"
      action="Send for review"
      done="Capture saved."
      schema={form}
      defaults={{ note: '' }}
      save={save}
      onClose={onClose}
      onLeave={file && (() => setLeaving(true))}
    >
      {({ control }) => (
        <>
          {file && file.type !== 'application/pdf' && <Picture {...file} />}
          {file ? (
            <Group>
              <GroupRow title={file.name} subtitle={describeFile(file.type, file.bytes.length)}>
                <IconButton
                  icon="trash-outline"
                  label="Remove the file"
                  onPress={() => setFile(undefined)}
                />
              </GroupRow>
            </Group>
          ) : (
            <FileSource onFile={setFile} />
          )}
          <Field control={control} name="note" label="Note (optional)" multiline />
          <Hint>Only you and the reviewers see it. Nothing is posted to the accounts.</Hint>
          {leaving && (
            <Dialog
              title="Discard this file?"
              message="It has not been sent, and is not kept."
              cancelLabel="Keep it"
              onCancel={() => setLeaving(false)}
            >
              <Button look="danger" label="Discard file" onPress={onClose} />
            </Dialog>
          )}
        </>
      )}
    </FormSheet>
  );
}
