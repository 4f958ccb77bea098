using UnityEngine;
using UnityEngine.Rendering;

namespace ArFieldToolkit.Replay
{
    /// <summary>The recorded image on an unlit quad, which needs no render pipeline hook.</summary>
    internal sealed class ImageQuad : System.IDisposable
    {
        // The depth as a fraction of the far plane, with a margin for depth precision.
        const float DepthRatio = 0.9f;

        readonly Texture2D texture;
        readonly Material material;
        readonly MeshRenderer renderer;
        long imageTimestampUs = -1;

        public ImageQuad()
        {
            texture = new Texture2D(2, 2, TextureFormat.RGB24, false)
            {
                wrapMode = TextureWrapMode.Clamp,
                hideFlags = HideFlags.HideAndDontSave,
            };
            material = new Material(Shader.Find("Unlit/Texture"))
            {
                mainTexture = texture,
                hideFlags = HideFlags.HideAndDontSave,
            };
            GameObject quad = GameObject.CreatePrimitive(PrimitiveType.Quad);
            quad.hideFlags = HideFlags.HideAndDontSave;
            Object.DestroyImmediate(quad.GetComponent<Collider>());
            renderer = quad.GetComponent<MeshRenderer>();
            renderer.sharedMaterial = material;
            renderer.shadowCastingMode = ShadowCastingMode.Off;
        }

        public void ShowFrame(RecordingPlayer player, Camera camera)
        {
            Frame frame = player.Frame;
            if (frame.TimestampUs != imageTimestampUs)
            {
                imageTimestampUs = frame.TimestampUs;
                renderer.enabled = player.Recording.HasImages
                    && texture.LoadImage(player.Recording.ReadJpeg(frame));
            }
            float depthM = camera.farClipPlane * DepthRatio;
            var sizeM = player.Geometry.ComputeQuadSizeM(frame, depthM);
            renderer.transform.localScale = new Vector3(sizeM.X, sizeM.Y, 1);
            renderer.transform.SetPose(
                camera.transform, player.Geometry.ComputeDisplayFromQuad(frame, depthM));
        }

        public void Dispose()
        {
            if (renderer != null) Object.DestroyImmediate(renderer.gameObject);
            Object.DestroyImmediate(material);
            Object.DestroyImmediate(texture);
        }
    }
}
