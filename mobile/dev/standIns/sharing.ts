import type { SharingService } from '../../src/services/sharing';

export const browserSharing: SharingService = {
  async shareText(message) {
    window.prompt('Share this message', message);
  },
  async exportFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
    return true;
  },
};
