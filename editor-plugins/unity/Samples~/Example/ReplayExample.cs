using ArFieldToolkit.Replay;
using UnityEngine;

/// <summary>Controls a replay from a script and shows its events.</summary>
public sealed class ReplayExample : MonoBehaviour
{
    public ArReplay replay;

    string localizationResult = "none";
    float turnRateDegPerS;

    void OnEnable()
    {
        replay.Player.LocalizationReceived += StoreLocalization;
        replay.Player.GyroscopeSampled += StoreTurnRate;
    }

    void OnDisable()
    {
        replay.Player.LocalizationReceived -= StoreLocalization;
        replay.Player.GyroscopeSampled -= StoreTurnRate;
    }

    void OnGUI()
    {
        RecordingPlayer player = replay.Player;
        if (player.Recording == null)
        {
            GUILayout.Label($"Open a recording in Window > AR Replay. {replay.ErrorMessage}");
            return;
        }
        GUILayout.Label($"Tracking: {player.TrackingStatus}");
        GUILayout.Label($"Localization: {localizationResult}");
        GUILayout.Label($"Turn rate: {turnRateDegPerS:F0}°/s");
        if (GUILayout.Button("Play")) player.Play();
        if (GUILayout.Button("Pause")) player.Pause();
        if (GUILayout.Button("Next")) player.Step(1);
    }

    void StoreLocalization(LocalizationEvent localization) =>
        localizationResult = localization.Result;

    void StoreTurnRate(long timestampUs, System.Numerics.Vector3 angularVelocityRadPerS) =>
        turnRateDegPerS = angularVelocityRadPerS.Length() * Mathf.Rad2Deg;
}
