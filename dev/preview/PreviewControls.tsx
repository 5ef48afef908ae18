import type { ReactNode } from 'react';

import { SEED_COMPANY_CODE, TEST_LOGINS, TEST_PASSWORD } from '../testLogins';
import { type PreviewSettings, previewSettingsSchema } from './previewSettings';
import { usePreviewSettings } from './previewSettingsStore';

const LOCATION_LABELS: Record<PreviewSettings['location'], string> = {
  at_workplace: 'At Harbour Warehouse',
  far_away: '1 km away',
  denied: 'Permission denied',
  approximate: 'Approximate only',
  services_off: 'Location services off',
  timeout: 'No fix',
  checking: 'Never answers',
};

const BIOMETRICS_LABELS: Record<PreviewSettings['biometrics'], string> = {
  none: 'Not enrolled',
  recognized: 'Face recognized',
  not_recognized: 'Face not recognized',
};

interface SettingSelectProps {
  name: 'location' | 'biometrics';
  title: string;
  labels: Record<string, string>;
}

function SettingSelect({ name, title, labels }: SettingSelectProps): ReactNode {
  const settings = usePreviewSettings();
  const selectValue = (value: string): void =>
    usePreviewSettings.setState(previewSettingsSchema.parse({ ...settings, [name]: value }));
  return (
    <label>
      {title}
      <select value={settings[name]} onChange={({ target }) => selectValue(target.value)}>
        {Object.entries(labels).map(([value, label]) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
    </label>
  );
}

export function PreviewControls(): ReactNode {
  const isOnline = usePreviewSettings((settings) => settings.isOnline);
  const fontScale = usePreviewSettings((settings) => settings.fontScale);
  return (
    <aside className="preview-controls">
      <h1>Simulated phone</h1>
      <SettingSelect name="location" title="Location" labels={LOCATION_LABELS} />
      <SettingSelect name="biometrics" title="Biometrics" labels={BIOMETRICS_LABELS} />
      <label>
        Online
        <input
          type="checkbox"
          checked={isOnline}
          onChange={({ target }) => usePreviewSettings.setState({ isOnline: target.checked })}
        />
      </label>
      <label>
        Text at 200%
        <input
          type="checkbox"
          checked={fontScale === 2}
          onChange={({ target }) =>
            usePreviewSettings.setState({ fontScale: target.checked ? 2 : 1 })
          }
        />
      </label>
      <h1>Test logins</h1>
      <p>
        Company {SEED_COMPANY_CODE}, password {TEST_PASSWORD}
      </p>
      <p>Employee: {TEST_LOGINS.employee.email}</p>
      <p>Manager: {TEST_LOGINS.manager.email}</p>
      <p>HR: {TEST_LOGINS.hr.email}</p>
    </aside>
  );
}
