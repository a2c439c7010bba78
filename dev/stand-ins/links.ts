import type { Links } from "../../src/core/services/links";

export const browserLinks: Links = {
  async openUrl(url) {
    window.open(url, "_blank", "noopener");
  },
  async openSettings() {
    window.alert("On a phone, this opens Quorate's page in the system settings.");
  },
};
