import { FONT_FAMILIES } from '@/constants/fonts';
import { useTheme } from '@/hooks/useTheme';
import { usePathname } from 'expo-router';
import { setSwitches, switchesSchema, useSwitches } from './switches';

/** The screens that the switches affect. Everywhere else the app has the whole window. */
const PANEL_PATHS = ['/catalogue', '/upgrade', '/settings'];

function SwitchSelect({ name, label }: { name: 'catalogue' | 'store'; label: string }) {
    const value = useSwitches((switches) => switches[name]);
    return (
        <select
            aria-label={label}
            title={label}
            value={value}
            style={{ height: 28, minWidth: 0, font: 'inherit' }}
            onChange={(event) => setSwitches({ [name]: event.target.value })}>
            {switchesSchema.shape[name].options.map((option) => (
                <option key={option}>{option}</option>
            ))}
        </select>
    );
}

/** A strip below the app, not over it. The dev entry runs only in a browser, so it uses DOM. */
export function SwitchPanel() {
    const { colors, scheme } = useTheme();
    const path = usePathname();
    const isOwned = useSwitches((switches) => switches.isOwned);
    if (!PANEL_PATHS.includes(path)) return null;
    const rowStyle = { display: 'flex', alignItems: 'center', justifyContent: 'center', gap: 8 };
    return (
        <aside
            aria-label="Stand-in switches"
            style={{
                ...rowStyle,
                padding: 4,
                font: `12px ${FONT_FAMILIES.medium}`,
                color: colors.secondary,
                background: colors.raised,
                colorScheme: scheme,
            }}>
            Dev
            <SwitchSelect name="catalogue" label="Stand-in catalogue" />
            <SwitchSelect name="store" label="Stand-in store" />
            <label style={{ ...rowStyle, gap: 2, height: 28 }}>
                <input
                    type="checkbox"
                    checked={isOwned}
                    onChange={(event) => setSwitches({ isOwned: event.target.checked })}
                />
                Owned
            </label>
        </aside>
    );
}
