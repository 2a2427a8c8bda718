import { createContext, useContext, useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';

const PlotCanvasContext = createContext(null);

/** Loads Skia when it mounts, even if there is nothing to draw yet, and provides it to the charts inside it. */
const PlotCanvasProvider = ({ children }) => {
    const { prepareCharts } = useServices();
    const [state, setState] = useState({ PlotCanvas: null, error: null });

    useEffect(() => {
        prepareCharts()
            .then(() => setState({ PlotCanvas: require('./PlotCanvas').default, error: null }))
            .catch((error) => setState({ PlotCanvas: null, error }));
    }, [prepareCharts]);

    return <PlotCanvasContext value={state}>{children}</PlotCanvasContext>;
};

/** @returns {{PlotCanvas: Function|null, error: Error|null}} Both are null while Skia loads. */
export const usePlotCanvas = () => useContext(PlotCanvasContext);

export default PlotCanvasProvider;
