import { Component } from 'react';
import Notice from '../feedback/Notice';

/** Replaces a drawing that failed to load (`loadError`) or to render, without unmounting the rest of its card. */
class ChartBoundary extends Component {
    state = { error: null };

    static getDerivedStateFromError(error) {
        return { error };
    }

    render() {
        if (!this.state.error && !this.props.loadError) return this.props.children;
        return <Notice message="The chart could not be drawn. Close and reopen Oakrise to try again." />;
    }
}

export default ChartBoundary;
