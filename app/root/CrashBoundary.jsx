import { Component } from 'react';
import RecoveryScreen from './RecoveryScreen';

class CrashBoundary extends Component {
    state = { error: null };

    static getDerivedStateFromError(error) {
        return { error };
    }

    render() {
        if (!this.state.error) return this.props.children;
        return (
            <RecoveryScreen
                title="Something went wrong"
                error={this.state.error}
                onRetry={() => this.setState({ error: null })}
                onExport={this.props.onExport}
            />
        );
    }
}

export default CrashBoundary;
