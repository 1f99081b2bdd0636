name: Tucked back hip circle
japaneseName: 後方支持回転
japaneseReading: こうほうしじかいてん
taskGroup: backward-hip-circles
position: 4
stage: elementary-5-6
preparatorySkillIds: [bar-backward-tuck-circle, bar-pullover, bar-cast-off]
explanation: >-
  This is a pullover that starts on top of the bar, with a swing in place of the kick. From front
  support, swing your legs back so that your hips lift away. Wait while they swing in again. Just
  as they touch the bar, drop your shoulders backwards and drive your bent knees up and over. The
  bar stays pinched in the fold of your hips, and your small shape spins quickly. Slip your hands
  round to the top and stretch your legs to stop.
keyPoints:
  - text: Swing your legs back and push the bar down.
    keyframe: cast
  - text: Wait for your hips to come back to the bar.
    keyframe: hips to bar
  - text: Drop your shoulders back, but not your head.
    keyframe: shoulders back
  - text: Drive your bent knees over the bar.
    keyframe: knees over
  - text: Slip your wrists on top and open out.
    keyframe: turn wrists
feelCues: ['Swing, touch, go', Pinch the bar with my hips, My knees chase my nose]
commonMistakes:
  - symptom: You fall away from the bar and land underneath it.
    correction: You leaned too soon. Feel the bar touch your hips before your shoulders go.
    remedialSkillId: bar-pullover
  - symptom: Your back arches and the circle stops halfway.
    correction: Watch your knees and keep your elbows beside your ribs.
    remedialSkillId: bar-tuck-chin-hang
safetyNote: Begin with a small swing and your coach's hand at your back. A bar pad protects your hips.
requiresInstructor: true
quiz:
  - prompt: Where does the speed for the circle come from?
    options: [A jump from the mat, A head nod, A leg swing]
    correctIndex: 2
    reason: Your legs swing back, then rush forward under the bar.
  - prompt: When do your shoulders drop back?
    options: [As your hips touch the bar, At the top of the back swing, Before you swing]
    correctIndex: 0
    reason: If you lean sooner, your hips never reach the bar.
  - prompt: Where is the bar while you circle?
    options: [Behind your knees, In your hip fold, On your chest]
    correctIndex: 1
    reason: Your hips are the middle of the wheel.
  - prompt: Why do you bend your knees?
    options: [To spin faster, To slow down, To hook the bar]
    correctIndex: 0
    reason: A short shape turns more quickly than a long one.
  - prompt: How do you stop on top?
    options: [Tuck in tighter, Drop your head, Stretch your legs]
    correctIndex: 2
    reason: Opening out slows the spin so that you can balance.
