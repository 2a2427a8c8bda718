import { useState } from 'react';
import { Button, Modal, StyleSheet, View } from 'react-native';
import { feedback } from '../../device/feedback';
import { files } from '../../device/files';
import { system } from '../../device/system';
import TimePicker from '../../device/TimePicker';

/** A phone has no room beside the app, so the panel opens from a button at the screen's edge. */
const PanelHost = ({ children }) => {
    const [isOpen, setIsOpen] = useState(false);
    const closePanel = () => setIsOpen(false);
    return (
        <View style={styles.launcher}>
            <Button title="Dev" onPress={() => setIsOpen(true)} />
            <Modal visible={isOpen} presentationStyle="pageSheet" onRequestClose={closePanel}>
                <View style={styles.panel}>
                    {children}
                    <Button title="Close" onPress={closePanel} />
                </View>
            </Modal>
        </View>
    );
};

const styles = StyleSheet.create({
    launcher: { position: 'absolute', top: '45%', left: 0, opacity: 0.6 },
    panel: { flex: 1, paddingVertical: 48 },
});

export const platform = { PanelHost, services: { feedback, files, system, TimePicker, prepareCharts: async () => {} } };
