import type { ImportOptions } from '@podyezd/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, ProgressBar, type ButtonProps } from '@/shared/components/ui';
import { usePickAndUploadImport } from '@/shared/hooks/useImports';

interface UploadButtonProps extends Omit<ButtonProps, 'onPress'> {
  options: Omit<ImportOptions, 'fileName'>;
  onUploaded(importId: string): void;
}

export function UploadButton({ options, onUploaded, ...props }: UploadButtonProps): ReactNode {
  const pickAndUpload = usePickAndUploadImport();
  const [fraction, setFraction] = useState<number | null>(null);

  async function uploadFile(): Promise<void> {
    const fileImport = await pickAndUpload(options, setFraction).finally(() => setFraction(null));
    if (fileImport) onUploaded(fileImport.id);
  }
  return (
    <View className="gap-2">
      <Button {...props} icon="cloud-upload-outline" onPress={uploadFile} />
      {fraction !== null && <ProgressBar fraction={fraction} label={props.label} />}
    </View>
  );
}
